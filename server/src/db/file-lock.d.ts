// Pinned to a release without types, since 1.6 crashes Node 20 as it loads.
declare module "fs-native-extensions" {
  export function tryLock(fileDescriptor: number): boolean;
}

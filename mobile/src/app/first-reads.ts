/** Only a browser's page comes with requests that are already under way. */
export async function takeFirstReads() {}

import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import type { ApiHost } from "@/lib/api/api";
import { createHttpApi } from "@/lib/api/http";
import { serverUrl } from "@/lib/device/server-url";

const createApi = (host: ApiHost) => createHttpApi(serverUrl, host);

registerRootComponent(() => createElement(App, { createApi }));

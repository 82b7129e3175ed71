import "./src/platform/polyfills";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Account } from "./src/accounts/account";
import { App } from "./src/app";
import { connectToServer } from "./src/platform/connect";
import { openStorage } from "./src/platform/device-storage";

const account = new Account(connectToServer, openStorage);

registerRootComponent(() => createElement(App, { account }));

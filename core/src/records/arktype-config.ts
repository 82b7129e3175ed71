import { configure } from "arktype/config";

// Compiling validators needs `new Function`, which slows a phone's start and breaks a strict content policy.
configure({ jitless: true });

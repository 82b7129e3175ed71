// A browser lacks nothing that the app needs.
export {};

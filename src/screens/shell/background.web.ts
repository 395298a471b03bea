// A browser runs nothing of an app that is closed.
export {};

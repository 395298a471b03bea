// A phone may run this bundle for a background task alone, so it opens nothing ahead of a screen.
export {};

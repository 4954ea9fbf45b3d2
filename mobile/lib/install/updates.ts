/** A native build can't update itself. */
export function demandUpdate(): void {}

export async function publishSnapshots() {}

export function putText(store, id, text) {
  return store.put(id, new TextEncoder().encode(text));
}

export async function getText(store, id) {
  const bytes = await store.get(id);
  return bytes && new TextDecoder().decode(bytes);
}

export async function listIds(store) {
  const files = await store.list();
  return files.map(({ id }) => id).sort();
}

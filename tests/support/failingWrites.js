/** Makes each statement that starts with `sqlPrefix` fail as it would on a full disk. Returns the Jest spy. */
export function failStatements({ connection }, sqlPrefix) {
  const { runAsync } = connection;
  return jest.spyOn(connection, 'runAsync').mockImplementation(async (sql, params) => {
    if (sql.startsWith(sqlPrefix)) throw new Error('database or disk is full');
    return runAsync(sql, params);
  });
}

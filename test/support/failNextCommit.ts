/** Makes the next COMMIT fail as it does on a full disk. */
export function failNextCommit({driver}) {
  const {execute} = driver;
  driver.execute = async (sql, parameters) => {
    if (sql !== 'COMMIT') {
      return execute(sql, parameters);
    }
    driver.execute = execute;
    throw new Error('database or disk is full');
  };
}

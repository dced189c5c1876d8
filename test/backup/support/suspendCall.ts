/** Suspends the next call of an asynchronous method, and returns the function that lets it run. */
export function suspendNextCall(object, methodName) {
  const method = object[methodName].bind(object);
  let resumeCall;
  const resumed = new Promise(resolve => (resumeCall = resolve));
  jest
    .spyOn(object, methodName)
    .mockImplementationOnce((...parameters) =>
      resumed.then(() => method(...parameters)),
    );
  return resumeCall;
}

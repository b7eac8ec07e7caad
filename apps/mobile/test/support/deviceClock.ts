const getRealTime = Date.now;
let dateSpy;

/** Sets `Date.now()` ahead by `offsetMs` until the test ends. No timer fires early. */
export const setDeviceClockOffset = (offsetMs: number) => {
  dateSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
};

export const resetDeviceClock = () => {
  dateSpy?.mockRestore();
  dateSpy = undefined;
};

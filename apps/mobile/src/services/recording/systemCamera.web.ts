/** A page shows the camera itself. */
export const systemCamera = undefined;

export type HomeParams = {
  Notices: undefined;
};

/** A phone's navigators take the screens that are out of view off the display by themselves. */
export { Fragment as HiddenOutOfView } from "react";

export function relaunch(launch: () => void): void {
  launch();
}

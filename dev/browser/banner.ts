const SHOWN_FOR_MS = 4000;

const STYLE = `
  position: fixed; z-index: 100000; top: 8px; inset-inline: 68px; max-width: 360px; margin: auto;
  padding: 10px 14px; border-radius: 18px; background: #3a3a40; color: #fff; cursor: pointer;
  font: 13px/17px system-ui, sans-serif; box-shadow: 0 8px 24px #0006`;

let current: HTMLElement | undefined;

/** Drawn over the app and outside it, as a phone draws a notification. */
export function showBanner(title: string, body: string, onTap?: () => void): void {
  const banner = document.createElement("div");
  banner.role = "status";
  banner.ariaLabel = "Notification";
  banner.style.cssText = STYLE;
  banner.append(
    Object.assign(document.createElement("strong"), { textContent: title }),
    Object.assign(document.createElement("div"), { textContent: body }),
  );
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  current?.remove();
  current = document.body.appendChild(banner);
  setTimeout(() => banner.remove(), SHOWN_FOR_MS);
}

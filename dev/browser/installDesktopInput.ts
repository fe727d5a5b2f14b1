const SPACE_ROLES = ['switch', 'checkbox', 'radio', 'tab'];

function findActiveElement(selector: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(selector)].find((element) => !element.closest('[inert]'));
}

function findKeyTarget({ key, target }: KeyboardEvent): HTMLElement | undefined {
  const element = target as HTMLElement;
  if (key === 'Escape') return findActiveElement('[role=dialog] [aria-hidden][tabindex="-1"]');
  if (key === ' ' && SPACE_ROLES.includes(element.role ?? '')) return element;
  if (/^\d$/.test(key) && !element.matches('input, textarea'))
    return findActiveElement(`[role=button][aria-label="${key}"]`);
}

/** Maps desktop input to the app's touch controls: Escape to the backdrop, Space, PIN digits and the wheel. */
export function installDesktopInput(): void {
  const pressKeyTarget = (event: KeyboardEvent) => {
    const target = findKeyTarget(event);
    if (target) event.preventDefault();
    target?.click();
  };
  document.addEventListener('keydown', pressKeyTarget, { capture: true });

  const scrollChipRow = (event: WheelEvent) => {
    const row = (event.target as Element).closest('[role=group], [role=radiogroup]');
    if (!row || row.scrollWidth <= row.clientWidth) return;
    event.preventDefault();
    row.scrollLeft += event.deltaX + event.deltaY;
  };
  document.addEventListener('wheel', scrollChipRow, { passive: false });
}

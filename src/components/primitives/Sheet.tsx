import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { DURATION_MS } from '@/constants/layout';

import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'isClosing'> {
  isOpen: boolean;
}

/**
 * A bottom sheet that fits its content. It hides while its screen is not focused, and keeps its last content
 * during the exit animation, so callers can clear their state in `onClose`.
 */
export function Sheet(props: SheetProps) {
  const isVisible = useIsFocused() && props.isOpen;
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  const [opening, setOpening] = useState({ count: 0, isVisible });
  if (isVisible && visibleProps !== props) setVisibleProps(props);
  if (isVisible !== opening.isVisible) setOpening({ count: opening.count + Number(isVisible), isVisible });

  useEffect(() => {
    if (isVisible) return;
    const timer = setTimeout(() => setVisibleProps(null), DURATION_MS.normal);
    return () => clearTimeout(timer);
  }, [isVisible]);

  if (!visibleProps) return null;
  // Each opening mounts a new panel, so that no state, such as a revealed password, carries over.
  return (
    <Overlay
      key={opening.count}
      label={visibleProps.title}
      onClose={visibleProps.onClose}
      isClosing={!isVisible}
    >
      <SheetPanel {...visibleProps} isClosing={!isVisible} />
    </Overlay>
  );
}

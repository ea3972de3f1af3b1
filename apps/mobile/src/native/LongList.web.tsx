import { startTransition, useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { LongListProps } from './longListProps';

// Neither library's list will do in a browser. FlashList reuses its rows in any order, which a screen reader then
// follows. FlatList measures every row, and takes a covered list for an empty one, so it can come back blank.

/** How far above and below the screen rows are drawn, so that scrolling finds them ready. */
const NEAR_MARGIN = '150% 0px';

/** A row is a button, which is otherwise only as wide as its words. */
const STRETCHING = { display: 'flex', flexDirection: 'column' } as const;

/** A browser keeps what it is anchored to in view. On the list's end, that would fetch page after page. */
const UNANCHORED = { ...STRETCHING, overflowAnchor: 'none' } as const;

type Watch = (element: Element, onChange: (sighting: IntersectionObserverEntry) => void) => () => void;

/** Rows that are out of sight wait for the tap that brought the list to be answered, unless it is being scrolled. */
const DRAW_NEAR_AFTER_MS = 300;

/** Tells each element when it comes near the scroller's view, and when it goes far from it. */
function watchIn(scroller: Element): Watch {
  const listeners = new Map<Element, Parameters<Watch>[1]>();
  const untold = new Map<Element, IntersectionObserverEntry>();

  function tell(sighting: IntersectionObserverEntry) {
    untold.delete(sighting.target);
    listeners.get(sighting.target)?.(sighting);
  }

  const tellTheRest = () => startTransition(() => untold.forEach(tell));

  const observer = new IntersectionObserver(
    (all) => {
      // Under another screen nothing has a size, and the list must stay as it was left.
      const sightings = all.filter(({ boundingClientRect }) => boundingClientRect.width > 0);
      if (!sightings.length) return;
      const view = scroller.getBoundingClientRect();
      for (const sighting of sightings) {
        const { top, bottom } = sighting.boundingClientRect;
        // After a fling the screen is blank until its rows are drawn. The others can give way to a tap.
        if (bottom >= view.top && top <= view.bottom) tell(sighting);
        else untold.set(sighting.target, sighting);
      }
      if (scroller.scrollTop > 0) tellTheRest();
      else setTimeout(tellTheRest, DRAW_NEAR_AFTER_MS);
    },
    { root: scroller, rootMargin: NEAR_MARGIN },
  );
  return (element, onChange) => {
    listeners.set(element, onChange);
    observer.observe(element);
    return () => {
      listeners.delete(element);
      observer.unobserve(element);
    };
  };
}

interface SlotProps {
  watch: Watch;
  leastHeight: number;
  isInFirstScreenful: boolean;
  children: ReactElement;
}

/** A row's place in the list. Far from the screen it is a gap as high as the row was. */
function Slot({ watch, leastHeight, isInFirstScreenful, children }: SlotProps) {
  const slot = useRef<HTMLDivElement>(null);
  const [gapHeight, setGapHeight] = useState(isInFirstScreenful ? null : leastHeight);
  useEffect(
    () => watch(slot.current!, (seen) => setGapHeight(seen.isIntersecting ? null : seen.boundingClientRect.height)),
    [watch],
  );
  if (isInFirstScreenful || gapHeight === null)
    return (
      <div ref={slot} style={STRETCHING}>
        {children}
      </div>
    );
  return <div ref={slot} style={{ height: gapHeight }} />;
}

/** A list that draws its first screenful at once, and any other row when it comes near. */
export function LongList<Item>(props: LongListProps<Item>) {
  const { items, keyOf, draw, leastRowHeight, header, empty, footer, onEndReached, refreshControl } = props;
  const scroller = useRef<ScrollView>(null);
  const end = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<{ watch: Watch; firstRows: number }>();

  // No row is drawn yet, so the list's end is where its rows will start.
  useLayoutEffect(() => {
    const frame: Element = scroller.current!.getScrollableNode();
    const room = frame.getBoundingClientRect().bottom - end.current!.getBoundingClientRect().top;
    setView({ watch: watchIn(frame), firstRows: Math.ceil(room / leastRowHeight) });
  }, [leastRowHeight]);

  useEffect(() => view?.watch(end.current!, (seen) => seen.isIntersecting && onEndReached()), [view, onEndReached]);

  return (
    <ScrollView ref={scroller} refreshControl={refreshControl} keyboardShouldPersistTaps="handled">
      {header}
      {view &&
        items?.map((item, place) => (
          <Slot
            key={keyOf(item)}
            watch={view.watch}
            leastHeight={leastRowHeight}
            isInFirstScreenful={place < view.firstRows}
          >
            {draw(item)}
          </Slot>
        ))}
      <div style={UNANCHORED}>
        <div ref={end} />
        {!items?.length && empty}
        {footer}
      </div>
    </ScrollView>
  );
}

export const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayanan सुब्रह्मण्यम';

/** Two months with figures in tens of crores. */
export async function playCrores({ owner, setTime }) {
  const [debtor, payer] = [
    await owner.customer(LONG_NAME, { village: 'Srivenkatanarasimharajuvaripeta' }),
    await owner.customer('Sita'),
  ];
  for (const [day, rounds] of [
    ['02-10', 1],
    ['03-17', 2],
    ['03-18', 14],
  ]) {
    setTime(`2026-${day} 09:00`);
    for (let count = 0; count < rounds; count++) {
      const order = await owner.intake(debtor, 4999.999, { rateMilliPerKg: 1_999_999 });
      await owner.grind(order, 4849.999);
      await owner.deliver(order, 4000.001);
      await owner.pay(payer, 9_876_543.21, { method: count % 5 ? 'cash' : 'upi' });
      for (const category of ['electricity', 'wages']) await owner.spend(9_999_999.99, { category });
    }
  }
}

/** Text that leaves the screen or its box, lies over other text, or splits a figure; and targets under 48 dp. */
export function findFaults() {
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const boxesOf = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0.5);
  };
  const placed = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const { parentElement: parent, data } = node;
    if (!data.trim() || !isShown(parent)) continue;
    const frame = (
      parent.closest('[role=button], [role=radio], [role=tab], [role=group]') ?? parent
    ).getBoundingClientRect();
    const words = [...data.matchAll(/\S+/g)];
    for (const box of words.flatMap(({ index, 0: word }) => boxesOf(node, index, index + word.length))) {
      if (box.left < Math.max(0, frame.left) - 1 || box.right > Math.min(innerWidth, frame.right) + 1)
        faults.push(`clipped: ${data}`);
      const group = parent.closest('[role=button], [role=group]');
      const lies = (other) =>
        Math.min(box.right, other.right) - Math.max(box.left, other.left) > 1 &&
        Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > box.height / 3;
      if (group && placed.some((other) => other.group === group && other.node !== node && lies(other.box)))
        faults.push(`overlaps: ${data}`);
      placed.push({ node, box, group });
    }
    for (const figure of data.matchAll(/[−+]?₹[\d,.]*\d/g)) {
      const tops = boxesOf(node, figure.index, figure.index + figure[0].length).map(({ top }) => top);
      if (Math.max(...tops) - Math.min(...tops) > 8) faults.push(`split: ${figure[0]} in ${data}`);
    }
  }
  for (const target of document.querySelectorAll('[role=button], [role=radio], [role=tab]')) {
    const { width, height } = target.getBoundingClientRect();
    if (isShown(target) && Math.min(width, height) < 47.5) faults.push(`small: ${target.textContent}`);
  }
  return [...new Set(faults)];
}

import { agendaSpan, dayForNewOrder, defaultDueAt, shownDay } from '@/domain/agenda';
import { clockOf, dayOf, daysAfter, momentOf, spanOf, weeksOf } from '@/domain/days';
import { isOrderOverdue } from '@/domain/statuses';
import { isTaskOverdue, missingSteps } from '@/domain/tasks';
import { newBakery } from '../support/bakery';
import { anOrder } from '../support/drafts';

test.each([
  ['America/Los_Angeles', '18:00', '2027-03-15T01:00:00.000Z'],
  ['Australia/Sydney', '09:00', '2027-03-13T22:00:00.000Z'],
])('in %s, 14 March at %s stays on the 14th through three saves', async (zone, clock, stored) => {
  setTimeZone(zone);
  const bakery = await newBakery();
  const id = await bakery.createOrder(
    anOrder([], { dueAt: momentOf('2027-03-14', clock).toISOString() }),
  );
  for (let save = 0; save < 3; save++) {
    const order = await bakery.getOrder(id);
    const dueAt = momentOf(dayOf(order.dueAt), clockOf(new Date(order.dueAt))).toISOString();
    await bakery.updateOrder(id, { ...order, dueAt });
  }
  const due = await bakery.listOrders(spanOf('2027-03-14', '2027-03-15'));
  expect(due).toMatchObject([{ dueAt: stored }]);
  expect(dayOf(stored)).toBe('2027-03-14');
});

test('the agenda from 1 November 2027 in New York holds the 1st to the 14th, each once', async () => {
  setTimeZone('America/New_York');
  const bakery = await newBakery();
  const days = Array.from({ length: 16 }, (_, index) => daysAfter('2027-10-31', index));
  for (const day of days)
    await bakery.createOrder(anOrder([], { dueAt: momentOf(day, '23:30').toISOString() }));

  const agenda = await bakery.listOrders(agendaSpan('2027-11-01'));
  expect(agenda.map(({ dueAt }) => Number(dayOf(dueAt).slice(-2)))).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14,
  ]);
});

test('a month’s weeks hold each day once where midnight is skipped', () => {
  setTimeZone('America/Santiago');
  const days = weeksOf('2027-09-01', 1).flat();
  expect([days[0], days.at(-1), new Set(days).size]).toEqual(['2027-08-30', '2027-10-03', 35]);
});

describe('overdue', () => {
  const at = (day, clock) => momentOf(`2027-03-${day}`, clock);

  test('a task is overdue from the day after its date, unless done', () => {
    setTimeZone('America/Los_Angeles');
    const task = { done: false, dueAt: at(14, '09:00').toISOString() };
    expect(isTaskOverdue(task, at(14, '23:59'))).toBe(false);
    expect(isTaskOverdue(task, at(15, '00:00'))).toBe(true);
    expect(isTaskOverdue({ ...task, done: true }, at(20, '00:00'))).toBe(false);
    expect(isTaskOverdue({ ...task, dueAt: null }, at(20, '00:00'))).toBe(false);
  });

  test.each([
    ['planned', '08:59', false],
    ['planned', '09:01', true],
    ['ready', '09:01', true],
    ['quote', '09:01', false],
    ['delivered', '09:01', false],
    ['cancelled', '09:01', false],
  ])('a %s order due at 09:00, at %s: %s', (status, clock, overdue) => {
    expect(isOrderOverdue({ status, dueAt: at(14, '09:00').toISOString() }, at(14, clock))).toBe(
      overdue,
    );
  });

  test('a new order for today does not start overdue', () => {
    expect(defaultDueAt('2027-03-14', at(14, '15:00'))).toEqual(at(14, '23:59'));
  });
});

test.each([
  ['2027-03-14', ['2027-03-11', '2027-03-12', '2027-03-13']],
  ['2027-03-01', ['2027-03-01', '2027-03-01', '2027-03-01']],
])('on 1 March, an order due %s gets tasks on %j', (due, days) => {
  setTimeZone('Australia/Sydney');
  const dueAt = momentOf(due, '09:00').toISOString();
  const tasks = missingSteps({ dueAt }, [], true, momentOf('2027-03-01', '07:00'));
  expect(tasks.map((task) => dayOf(task.dueAt))).toEqual(days);
});

test.each([
  ['a day ahead, picked last week', { day: '2027-03-20', pickedOn: '2027-03-04' }, 20, 20],
  [
    'a day that has passed since',
    { day: '2027-03-08', pickedOn: '2027-03-04', tapped: true },
    11,
    11,
  ],
  [
    'a past day that she has just tapped',
    { day: '2027-03-08', pickedOn: '2027-03-11', tapped: true },
    8,
    8,
  ],
  ['a past day that a save turned to', { day: '2027-03-08', pickedOn: '2027-03-11' }, 8, 11],
])('on the 11th, after %s, the calendar and + take the right days', (_, picked, shown, started) => {
  const days = [shownDay, dayForNewOrder].map((dayFor) =>
    Number(dayFor(picked, '2027-03-11').slice(-2)),
  );
  expect(days).toEqual([shown, started]);
});

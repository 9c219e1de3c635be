import { aTask } from '../support/drafts';
import { kitchenTest, march } from '../support/kitchen';

const tasksOf = async ({ bakery }, done = false) =>
  (await bakery.listTasks({ done }, 50)).map(
    ({ title, dueAt }) => `${title} ${Number(dueAt?.slice(8, 10))}`,
  );

const taskNamed = async ({ bakery }, start) =>
  (await bakery.listTasks({ done: false }, 50)).find(({ title }) => title.startsWith(start));

/** An order for Ann that is short of flour, with its tasks. */
async function planned(k, day = 20) {
  const id = await k.order({ customerLabel: 'Ann', dueAt: march(day) }, 3);
  await k.bakery.generateTasks(id);
  return id;
}

const steps = (shop, bake, decorate) => [
  `Shop for Ann ${shop}`,
  `Bake for Ann ${bake}`,
  `Decorate for Ann ${decorate}`,
];

for (const [day, expected] of [
  [20, steps(17, 18, 19)],
  [11, steps(11, 11, 11)],
  [8, steps(5, 6, 7)],
]) {
  kitchenTest(
    `on the 11th, an order due on day ${day} gets its tasks in their order`,
    async (k) => {
      await planned(k, day);
      expect(await tasksOf(k)).toEqual(expected);
    },
  );
}

for (const [day, expected] of [
  [30, steps(27, 28, 29)],
  [18, steps(15, 16, 17)],
  [12, steps(11, 11, 11)],
]) {
  kitchenTest(`open tasks move with their order to day ${day}`, async (k) => {
    await k.edit(await planned(k), { dueAt: march(day) });
    expect(await tasksOf(k)).toEqual(expected);
  });
}

kitchenTest(
  'generating twice adds nothing, and shopping added later still comes first',
  async (k) => {
    const id = await k.order({ customerLabel: 'Ann', dueAt: march(12) }, 1.5);
    expect(await Promise.all([k.bakery.generateTasks(id), k.bakery.generateTasks(id)])).toEqual([
      2, 0,
    ]);
    await k.bakery.adjustStock(k.flour, 300, 'waste');
    await k.bakery.generateTasks(id);
    expect(await tasksOf(k)).toEqual(steps(11, 11, 11));
  },
);

kitchenTest(
  'done tasks stay; those she wrote or dated move by the same days, never into the past',
  async (k) => {
    const orderId = await planned(k);
    await k.bakery.setTaskDone((await taskNamed(k, 'Shop')).id, true);
    const bake = await taskNamed(k, 'Bake');
    await k.bakery.saveTask(bake.id, { ...bake, dueAt: march(15) });
    await k.bakery.saveTask(null, aTask({ title: 'Ribbon', orderId, dueAt: march(12) }));

    await k.edit(orderId, { dueAt: march(25) });
    expect(await tasksOf(k)).toEqual(['Ribbon 17', 'Bake for Ann 20', 'Decorate for Ann 24']);
    await k.edit(orderId, { dueAt: march(17) });
    expect(await tasksOf(k)).toEqual(['Ribbon 11', 'Bake for Ann 12', 'Decorate for Ann 16']);
    expect(await tasksOf(k, true)).toEqual(['Shop for Ann 17']);
  },
);

kitchenTest(
  'cancelling removes the open generated tasks, keeps hers, and allows no more',
  async (k) => {
    const orderId = await planned(k);
    await k.bakery.setTaskDone((await taskNamed(k, 'Shop')).id, true);
    await k.bakery.saveTask(null, aTask({ title: 'Ribbon', orderId, dueAt: march(12) }));
    await k.bakery.setStatus(orderId, 'cancelled');
    expect([await tasksOf(k), await tasksOf(k, true)]).toEqual([
      ['Ribbon 12'],
      ['Shop for Ann 17'],
    ]);
    await expect(k.bakery.generateTasks(orderId)).rejects.toThrow(/Tasks are only/);
  },
);

kitchenTest('delivery closes the generated tasks, and a new name reaches them all', async (k) => {
  const id = await planned(k);
  await k.bakery.setStatus(id, 'delivered');
  await k.edit(id, { customerLabel: '$& Bo' });
  expect([await tasksOf(k), await tasksOf(k, true)]).toEqual([
    [],
    ['Decorate for $& Bo 19', 'Bake for $& Bo 18', 'Shop for $& Bo 17'],
  ]);
});

kitchenTest(
  'her own baking task neither stands in for the bake nor starts the order',
  async (k) => {
    const orderId = await k.order();
    const tin = await k.bakery.saveTask(
      null,
      aTask({ title: 'Borrow a tin', category: 'baking', orderId }),
    );
    expect([await k.bakery.generateTasks(orderId), await k.bakery.setTaskDone(tin, true)]).toEqual([
      2,
      null,
    ]);

    expect(await k.bakery.setTaskDone((await taskNamed(k, 'Bake')).id, true)).toMatchObject({
      id: orderId,
    });
    expect((await k.bakery.getOrder(orderId)).status).toBe('in_progress');
  },
);

kitchenTest('a ready order’s tasks are done, and no tick changes its status', async (k) => {
  const id = await planned(k);
  const bake = await taskNamed(k, 'Bake');
  await k.bakery.setStatus(id, 'ready');
  expect(await tasksOf(k)).toEqual([]);
  for (const done of [false, true]) {
    await k.bakery.setTaskDone(bake.id, done);
    expect((await k.bakery.getOrder(id)).status).toBe('ready');
  }
});

kitchenTest(
  'open tasks come soonest first, done ones latest first, undated ones last',
  async (k) => {
    for (const done of [false, true]) {
      for (const dueAt of [null, march(9), march(2)])
        await k.bakery.saveTask(null, aTask({ title: 'On', dueAt, done }));
    }
    expect([await tasksOf(k), await tasksOf(k, true)]).toEqual([
      ['On 2', 'On 9', 'On NaN'],
      ['On 9', 'On 2', 'On NaN'],
    ]);
  },
);

kitchenTest('a slip is undone: an unticked bake, or a delivery taken back', async (k) => {
  const id = await planned(k);
  const bake = await taskNamed(k, 'Bake');
  await k.bakery.setTaskDone(bake.id, true);
  expect(await k.bakery.setTaskDone(bake.id, false)).toMatchObject({ id, status: 'planned' });

  await k.bakery.setStatus(id, 'delivered');
  await k.bakery.setStatus(id, 'planned');
  expect(await tasksOf(k)).toEqual(steps(17, 18, 19));
});

kitchenTest(
  'unticking a bake after prices have moved leaves the order as it was started',
  async (k) => {
    const id = await planned(k);
    const bake = await taskNamed(k, 'Bake');
    await k.bakery.setTaskDone(bake.id, true);
    await k.setFlour({ packPrice: 3 });
    await k.setSponge(600);

    for (const done of [false, true]) {
      expect(await k.bakery.setTaskDone(bake.id, done)).toBeNull();
      expect([await k.cost(id), await k.stock()]).toEqual([3, -500]);
    }
  },
);

kitchenTest('a cancelled order that is baked again has its bake ahead of it', async (k) => {
  const id = await planned(k);
  await k.bakery.setTaskDone((await taskNamed(k, 'Bake')).id, true);
  await k.bakery.setStatus(id, 'cancelled', { used: true });
  await k.edit(id, { status: 'planned', dueAt: march(27) });
  await k.bakery.generateTasks(id);
  expect([await tasksOf(k), await tasksOf(k, true)]).toEqual([steps(24, 25, 26), []]);
});

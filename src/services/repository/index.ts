import { createQueue } from '../queue';
import type { Storage } from '../storage/storage';
import * as backup from './backup';
import type { Context } from './context';
import * as items from './items';
import * as orderLists from './orderLists';
import * as orders from './orders';
import * as recipes from './recipes';
import * as settings from './settings';
import * as stock from './stock';
import * as tasks from './tasks';

interface Parts {
  storage: Storage;
  clock: () => Date;
  newId: () => string;
}

type Call<Args extends unknown[], Result> = (context: Context, ...args: Args) => Promise<Result>;

export function createRepository({ storage, clock, newId }: Parts) {
  // Calls share one connection, so each waits its turn: none sees or joins another's transaction.
  const inTurn = createQueue();

  const read =
    <Args extends unknown[], Result>(call: Call<Args, Result>) =>
    (...args: Args) =>
      inTurn(() => call({ tables: storage, now: clock(), newId }, ...args));

  const write = <Args extends unknown[], Result>(call: Call<Args, Result>) =>
    read<Args, Result>((context, ...args) => storage.transaction(() => call(context, ...args)));

  return {
    listItems: read(items.listItems),
    saveItem: write(items.saveItem),
    deleteItem: write(items.deleteItem),
    adjustStock: write(stock.adjustStock),
    getStockHistory: read(stock.getStockHistory),

    listRecipes: read(recipes.listRecipes),
    saveRecipe: write(recipes.saveRecipe),
    deleteRecipe: write(recipes.deleteRecipe),

    getOrder: read(orderLists.getOrder),
    listOrders: read(orderLists.listOrders),
    listDueDates: read(orderLists.listDueDates),
    listOverdue: read(orderLists.listOverdue),
    listOpenOrders: read(orderLists.listOpenOrders),
    createOrder: write(orders.createOrder),
    updateOrder: write(orders.updateOrder),
    setStatus: write(orders.setStatus),
    deleteOrder: write(orders.deleteOrder),

    listTasks: read(tasks.listTasks),
    getTask: read(tasks.getTask),
    saveTask: write(tasks.saveTask),
    setTaskDone: write(tasks.setTaskDone),
    deleteTask: write(tasks.deleteTask),
    generateTasks: write(tasks.generateTasks),

    getSettings: read(settings.getSettings),
    saveSettings: write(settings.saveSettings),
    startSettings: read(settings.startSettings),

    exportData: read(backup.exportData),
    countRecords: read(backup.countRecords),
    replaceData: write(backup.replaceData),
  };
}

export type Repository = ReturnType<typeof createRepository>;

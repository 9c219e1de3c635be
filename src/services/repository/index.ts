import { createQueue } from '../queue';
import type { Storage } from '../storage/storage';
import * as backup from './backup';
import * as catalog from './catalog';
import type { Context } from './context';
import * as holdings from './holdings';
import * as items from './items';
import * as orderLists from './orderLists';
import * as orders from './orders';
import * as orderSearch from './orderSearch';
import * as orderTasks from './orderTasks';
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
    listItems: read(catalog.listItems),
    createItem: write(items.createItem),
    createItems: write(items.createItems),
    updateItem: write(items.updateItem),
    checkItemUnused: read(items.checkItemUnused),
    deleteItem: write(items.deleteItem),

    listMovements: read(stock.listMovements),
    listHolders: read(holdings.listHolders),
    listToBeMade: read(holdings.listToBeMade),
    adjustStock: write(stock.adjustStock),
    buyPacks: write(stock.buyPacks),
    undoPurchase: write(stock.undoPurchase),

    listRecipes: read(catalog.listRecipes),
    createRecipe: write(recipes.createRecipe),
    updateRecipe: write(recipes.updateRecipe),
    checkRecipeUnused: read(recipes.checkRecipeUnused),
    deleteRecipe: write(recipes.deleteRecipe),

    getOrder: read(orderLists.getOrder),
    getLastOrderOf: read(orderSearch.getLastOrderOf),
    listOrders: read(orderLists.listOrders),
    listOverdue: read(orderLists.listOverdue),
    listOpenOrders: read(orderLists.listOpenOrders),
    listQuotes: read(orderLists.listQuotes),
    searchOrders: read(orderSearch.searchOrders),
    createOrder: write(orders.createOrder),
    updateOrder: write(orders.updateOrder),
    setStatus: write(orders.setStatus),
    deleteOrder: write(orders.deleteOrder),

    listTasks: read(tasks.listTasks),
    getTask: read(tasks.getTask),
    saveTask: write(tasks.saveTask),
    setTaskDone: write(tasks.setTaskDone),
    deleteTask: write(tasks.deleteTask),
    generateTasks: write(orderTasks.generateTasks),

    getSettings: read(settings.getSettings),
    saveSettings: write(settings.saveSettings),
    startSettings: write(settings.startSettings),

    exportData: read(backup.exportData),
    countRecords: read(backup.countRecords),
    replaceData: write(backup.replaceData),
  };
}

export type Repository = ReturnType<typeof createRepository>;

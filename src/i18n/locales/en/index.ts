import auth from './auth.json';
import balances from './balances.json';
import common from './common.json';
import dates from './dates.json';
import errors from './errors.json';
import expenseEdit from './expenseEdit.json';
import expenses from './expenses.json';
import exporting from './exporting.json';
import history from './history.json';
import invite from './invite.json';
import itinerary from './itinerary.json';
import members from './members.json';
import payments from './payments.json';
import receipts from './receipts.json';
import settings from './settings.json';
import spending from './spending.json';
import sync from './sync.json';
import trips from './trips.json';

export default {
  auth,
  balances,
  common,
  dates,
  errors,
  expenseEdit,
  expenses,
  exporting,
  history,
  invite,
  itinerary,
  members,
  payments,
  receipts,
  settings,
  spending,
  sync,
  trips,
};

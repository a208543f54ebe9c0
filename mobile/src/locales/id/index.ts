import { account } from './account';
import { address } from './address';
import { app } from './app';
import { auth } from './auth';
import { booking } from './booking';
import { chat } from './chat';
import { common } from './common';
import { complaints } from './complaints';
import { courier } from './courier';
import { notifications } from './notifications';
import { operator } from './operator';
import { orders } from './orders';
import { partner } from './partner';
import { photos } from './photos';
import { wallet } from './wallet';

export const id = {
  account,
  address,
  app,
  auth,
  booking,
  chat,
  common,
  complaints,
  courier,
  notifications,
  operator,
  orders,
  partner,
  photos,
  wallet,
};

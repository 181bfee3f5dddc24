import { operatorSchema } from '../accounts/operator';
import { defineEndpoints } from './endpoint';

export const OPERATOR_ENDPOINTS = defineEndpoints({
  getOperator: { method: 'GET', path: '/operator', access: 'visitor', reply: operatorSchema },
});

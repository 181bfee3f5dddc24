import { operatorSchema } from '../accounts/operator';
import { defineEndpoints } from './endpoint';

export const OPERATOR_ENDPOINTS = defineEndpoints({
  getOperator: { route: 'GET /operator', access: 'visitor', reply: operatorSchema },
});

import type { Operator } from '@vadrouille/domain/accounts/operator';

export const FAKE_OPERATOR: Operator = {
  name: 'Association Exemple',
  postalAddress: '1 rue de l’Exemple, 75000 Paris',
  email: 'contact@example.org',
  hostingProvider: 'Hébergeur Exemple, 2 rue de l’Exemple, 75000 Paris',
};

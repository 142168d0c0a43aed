export const planMessages = {
  freeBalance: '{{balance, number}} free',
  proBalance: '{{balance, number}} left',
};

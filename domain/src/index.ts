export * as actions from './actions';
export { combineActions, createOperations, type Action, type ActionContext } from './actions/action';
export * from './model';
export * from './operations';
export * from './rules';
export * from './sync';
export * from './classifier';
export * from './reports';

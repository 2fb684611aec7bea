export { namesOf, peopleWith } from './names';
export * from './plan';
export * from './questions';
export { packagesFollowing } from './relocation';
export { afterDeath, TEMPLATE_IDS, TEMPLATES, type TemplateId } from './templates';
export * from './upcoming';
export * from './opening';
export { splitByRecipient } from './handover';

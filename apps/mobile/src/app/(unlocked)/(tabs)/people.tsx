export { PeopleList as default } from '@/components/people/PeopleList';

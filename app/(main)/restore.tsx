export { RestoreFlow as default } from '@/components/backup/RestoreFlow';

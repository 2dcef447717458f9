import { NotFound } from '../components/trouble.js';

export default function UnknownAddress() {
  return <NotFound what="Page" />;
}

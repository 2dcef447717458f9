import { markup } from './html.js';

export const tight = (text) => markup`<span class="tight">${text}</span>`;

export const table = (headings, rows, className) =>
  markup`<table class="${className}">
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</tbody>
  </table>`;

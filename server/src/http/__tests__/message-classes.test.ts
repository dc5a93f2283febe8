import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../listen';
import { messageClassesFor } from '../message-classes';

test('Express answers without changing the prototype of a request or its response', async () => {
  const app = express().get('/', (request, response) => response.json(request.query));
  const kept = [];
  function handler(...messages) {
    const prototypes = messages.map(Object.getPrototypeOf);
    app(...messages);
    kept.push(...messages.map((message, at) => Object.getPrototypeOf(message) === prototypes[at]));
  }
  const { port, close } = await listen(handler, 0, '127.0.0.1', messageClassesFor(app));
  onTestFinished(() => close());

  const answer = await fetch(`http://127.0.0.1:${port}/?to=Gent`);
  expect([await answer.json(), kept]).toEqual([{ to: 'Gent' }, [true, true]]);
});

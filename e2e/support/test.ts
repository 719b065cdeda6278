import {test as base, expect} from '@playwright/test';

export {expect};

/** Every test also checks that nothing threw and that no request left this computer. */
export const test = base.extend({
  context: async ({context}, provide) => {
    const [hosts, errors] = [new Set(), []];
    context.on('request', request =>
      hosts.add(new URL(request.url().replace(/^blob:/, '')).hostname),
    );
    context.on('weberror', error => errors.push(error.error().stack));
    await provide(context);
    expect([...hosts]).toEqual(['127.0.0.1']);
    expect(errors).toEqual([]);
  },
});

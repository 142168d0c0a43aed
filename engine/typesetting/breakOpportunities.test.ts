import { describe, expect, it } from 'vitest';

import { findBreakOpportunities } from './breakOpportunities';

describe('findBreakOpportunities', () => {
  it.each(['３６５', 'https://example.org'])('allows no break inside %s', (text) => {
    expect([...findBreakOpportunities(text)]).toEqual([text.length]);
  });
});

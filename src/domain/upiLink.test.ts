import { buildUpiLink } from './upiLink';

const payment = {
  vpa: 'rohan@examplebank',
  payeeName: 'Rohan Mehta',
  amountMinor: 12_350_000,
  transactionNote: 'Spiti Valley',
};

describe('buildUpiLink', () => {
  it('writes every parameter in the form that UPI apps accept', () => {
    expect(buildUpiLink({ ...payment, settlementId: '0a1b-2c3d' })).toBe(
      'upi://pay?pa=rohan@examplebank&pn=Rohan%20Mehta&am=123500.00&cu=INR&tn=Spiti%20Valley&tr=0a1b2c3d',
    );
  });

  it('omits tr without a settlementId', () => {
    expect(buildUpiLink(payment)).not.toContain('&tr=');
  });

  it('does not let a name add a parameter', () => {
    expect(buildUpiLink({ ...payment, payeeName: 'R&am=1' })).toContain(
      '&pn=R%20am%201&am=123500.00',
    );
  });

  it('substitutes a note that has no ASCII characters', () => {
    expect(buildUpiLink({ ...payment, transactionNote: 'ਮਨਾਲੀ' })).toContain('&tn=Kafila%20trip');
  });

  it('truncates the note to 50 characters', () => {
    expect(buildUpiLink({ ...payment, transactionNote: 'a'.repeat(60) })).toMatch(/&tn=a{50}$/);
  });
});

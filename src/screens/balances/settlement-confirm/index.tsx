import { ManualPaymentSheet } from '../components/ManualPaymentSheet';
import { QuestionSheet } from './components/QuestionSheet';
import { usePaymentAnswer } from './hooks/usePaymentAnswer';
import { useReturnedPayment, type ReturnedPayment } from './hooks/useReturnedPayment';

/** Asks for the result of a UPI payment on return from the UPI app, or at the next launch. */
export function SettlementConfirmPrompt() {
  const payment = useReturnedPayment();
  return payment && <PaymentSheets key={payment.settlement.id} payment={payment} />;
}

function PaymentSheets({ payment }: { payment: ReturnedPayment }) {
  const { isQuestionOpen, submitAnswer, manualSheet } = usePaymentAnswer(payment);
  return (
    <>
      <QuestionSheet payment={payment} isOpen={isQuestionOpen} onAnswer={submitAnswer} />
      <ManualPaymentSheet
        {...manualSheet.controls}
        tripData={payment.tripData}
        transfer={payment.settlement}
        vpa={payment.vpa}
        reason="declined"
      />
    </>
  );
}

import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Image} from 'react-native';

import {
  useCompleteTasteTestMutation,
  useListNextPairsMutation,
} from '../../api';
import {DOUBLE_TAP_INTERVAL_MS} from '../../hooks/useDoubleTapCheck';

function listProductIds(pair) {
  return pair.map(product => product.id);
}

function prefetchImages(nextPairs) {
  const products = nextPairs.flatMap(({pair}) => pair ?? []);
  return Promise.allSettled(
    products.map(product => Image.prefetch(product.imageUrl)),
  );
}

/** Keeps a choice on screen, so that a double tap cannot answer the next pair unseen. */
function waitForDoubleTapInterval() {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}

/**
 * Steps through the test. While a pair is on screen, the pairs that can follow it are fetched
 * with their pictures, so an answer needs no request. `step` is `{pair, answers, previousStep}`.
 */
export function useTasteTest(firstPair) {
  const [listNextPairs] = useListNextPairsMutation();
  const [completeTasteTest] = useCompleteTasteTestMutation();
  const [step, setStep] = useState({pair: firstPair, answers: []});
  // The latest answer as `{chosenProductId, error}`, while it is pending or after it failed.
  const [submission, setSubmission] = useState(null);
  const [result, setResult] = useState(null);
  const requestsByStepRef = useRef(new Map());

  async function fetchNextPairs() {
    const {data, error} = await listNextPairs({
      nextPairsInput: {
        answers: step.answers,
        productIds: listProductIds(step.pair),
      },
    });
    if (error) {
      requestsByStepRef.current.delete(step);
    } else {
      prefetchImages(data);
    }
    return {data, error};
  }

  function getNextPairs() {
    const requestsByStep = requestsByStepRef.current;
    if (!requestsByStep.has(step)) {
      requestsByStep.set(step, fetchNextPairs());
    }
    return requestsByStep.get(step);
  }

  const prefetchNextPairs = useEffectEvent(getNextPairs);
  useEffect(() => {
    prefetchNextPairs();
  }, [step]);

  async function advanceStep(chosenProductId) {
    const [{data: nextPairs, error}] = await Promise.all([
      getNextPairs(),
      waitForDoubleTapInterval(),
    ]);
    if (error) {
      throw error;
    }
    const answers = [
      ...step.answers,
      {productIds: listProductIds(step.pair), chosenProductId},
    ];
    const {pair} = nextPairs.find(
      next => next.chosenProductId === chosenProductId,
    );
    if (pair) {
      showStep({pair, answers, previousStep: step});
    } else {
      setResult(await completeTasteTest({tasteTestInput: {answers}}).unwrap());
    }
  }

  function showStep(newStep) {
    setStep(newStep);
    setSubmission(null);
  }

  /** `chosenProductId` is null to skip the pair. */
  function submitAnswer(chosenProductId) {
    setSubmission({chosenProductId});
    advanceStep(chosenProductId).catch(error =>
      setSubmission({chosenProductId, error}),
    );
  }

  return {
    step,
    submission,
    isSubmitting: submission !== null && !submission.error,
    result,
    submitAnswer,
    undoAnswer: () => showStep(step.previousStep),
  };
}

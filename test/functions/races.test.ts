import { defineRaceTests } from '../stress/races';

defineRaceTests({ passengerCount: 12, instanceCount: 2, debitCount: 4, roundCount: 1 });

export interface DocumentCounts {
  readCount: number;
  writeCount: number;
}

interface GrpcCall {
  argument?: { documents?: string[]; writes?: object[] };
  methodDefinition: { path: string; responseDeserialize: (bytes: Buffer) => { document?: object } };
}

/**
 * Counts documents as Firestore bills them, by observing a client's gRPC calls.
 * Pass `settings` to that client's constructor.
 */
export function createDocumentCounter() {
  const counts: DocumentCounts = { readCount: 0, writeCount: 0 };

  function observeCall(call: GrpcCall) {
    const { argument: request, methodDefinition } = call;
    counts.readCount += request?.documents?.length ?? 0;
    counts.writeCount += request?.writes?.length ?? 0;
    if (!methodDefinition.path.endsWith('Query')) return call;

    // A query costs one read even if it is empty, and that read covers its first document.
    counts.readCount += 1;
    let documentCount = 0;
    const responseDeserialize = (bytes: Buffer) => {
      const response = methodDefinition.responseDeserialize(bytes);
      if (response.document) {
        documentCount += 1;
        if (documentCount > 1) counts.readCount += 1;
      }
      return response;
    };
    return { ...call, methodDefinition: { ...methodDefinition, responseDeserialize } };
  }

  async function countDocuments(action: () => Promise<unknown>): Promise<DocumentCounts> {
    const initialCounts = { ...counts };
    await action();
    return {
      readCount: counts.readCount - initialCounts.readCount,
      writeCount: counts.writeCount - initialCounts.writeCount,
    };
  }

  return { settings: { 'grpc.callInvocationTransformer': observeCall }, countDocuments };
}

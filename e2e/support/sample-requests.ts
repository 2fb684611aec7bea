import { anyOf, deathCondition, manualCondition, nowCondition } from '@sealpost/conditions';
import { pathOf, routes, type Route } from '@sealpost/contract';
import { randomUUID } from 'node:crypto';
import type { Owner } from './owner';
import type { World } from './world';
import { giveAddress } from './deputies';

export interface SampleRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Fills a vault, and gives a well-formed request against it for every route in the contract. */
export async function sampleRequests(
  world: World,
  owner: Owner,
): Promise<Record<keyof typeof routes, SampleRequest>> {
  const person = await owner.addPerson('Ana', { isVerifier: true });
  const address = person.email ?? '';
  const item = await owner.addMessage();
  const holding = { itemIds: [item.id], recipientIds: [person.id] };
  await owner.activatePackage({ ...holding, conditionTree: anyOf(nowCondition()) });
  const death = deathCondition({ verifierIds: [person.id], quorum: 1, waitingDays: 14 });
  const active = await owner.activatePackage({ ...holding, conditionTree: anyOf(manualCondition(), death) });
  const draft = await owner.addPackage(holding);
  const tokenOf = async (kind: 'r' | 'v') =>
    new URL(await world.linkTo(address, kind)).pathname.split('/')[2] ?? '';
  const link = { params: { token: await tokenOf('r') } };
  const verifier = { params: { token: await tokenOf('v') } };
  const ward = await owner.vault.deputies.name(await owner.addPerson('Lily'), person);
  const deputyId = ward.deputies?.[0]?.id ?? '';
  const changeId = (await giveAddress(world, address, 'Lily', 'lily@example.org')).change?.id ?? '';
  await world.settle();
  await owner.vault.refresh();
  const guessed = { params: { token: randomUUID() } };
  const [delivery] = (await owner.vault.deliveries.list()).deliveries;

  const { sealedVault } = owner.vault;
  const { keys } = sealedVault.user;
  const sealed = item.encTitle;
  const version = { versionId: randomUUID(), sizeBytes: 100, encMeta: sealed };
  const sealing = {
    courierKeyId: active.courierKeyId,
    wrappedKeys: sealed,
    encNote: sealed,
    items: [{ itemId: item.id, wrappedItemKey: sealed }],
    recipients: [
      { recipientId: person.id, address, wrappedPackageKey: sealed, encName: sealed, envelope: sealed },
    ],
  };
  const row = ({ id }: { id: string }) => ({ params: { id } });
  const change = (of: { id: string; revision: number }, body = {}) => ({
    ...row(of),
    body: { revision: of.revision, sendAtOnce: true, ...body },
  });
  const madeCopy = { madeAt: draft.createdAt, mark: 'AAAA' };
  const copyOrder = { versionIds: [item.versionId], manifest: { sizeBytes: 16, crc32: 0 } };
  const copy = await owner.vault.api.call(routes.orderCopy, { body: copyOrder });
  const wrongCode = { body: { code: '000000' } };

  return {
    getServerInfo: {},
    sync: {},
    addDeletionProof: { body: { id: crypto.randomUUID(), proof: 'AAAA' } },
    listDeletionProofs: {},
    getSignUp: {},
    requestSignInCode: { body: { email: owner.email } },
    verifySignInCode: { body: { email: owner.email, code: '000000', password: 'another password' } },
    login: { body: { email: owner.email, password: 'another password' } },
    proveKey: { body: { keyProof: sealed } },
    resetPassword: { body: { password: 'another password' } },
    changePassword: { body: { password: 'another password' } },
    getPasswordHash: {},
    requestAddressCode: { body: { mailbox: 'main', email: 'someone@example.com' } },
    changeAddress: { body: { mailbox: 'second', email: 'someone@example.com', code: '000000' } },
    removeSecondAddress: {},
    replaceRecoveryKey: { body: { recoveryWrappedMasterKey: sealed, wrappedRecoveryKey: sealed } },
    getAccount: {},
    createKeys: { body: { keys, keyProof: sealed, displayName: 'Someone' } },
    changePassphrase: { body: { ...keys, wrappedMasterKey: sealed } },
    updateAccount: { body: { displayName: 'Someone' } },
    setPlan: { body: { plan: 'personal' } },
    createItem: { body: sealedVault.items[0] },
    createItemVersion: { ...row(item), body: version },
    uploadChunk: {
      ...row(item),
      query: { versionId: item.versionId, offset: '0' },
      body: new Uint8Array(16),
    },
    getItemBlob: row(item),
    orderCopy: { body: copyOrder },
    putCopyManifest: { ...row(copy), query: { piece: '0' }, body: new Uint8Array(16) },
    downloadCopy: { params: { ticket: randomUUID() } },
    getCopyProgress: row(copy),
    endCopy: row(copy),
    getThumbnail: row(item),
    setThumbnail: { ...row(item), body: { encThumbnail: item.encMeta } },
    setFirstLine: { ...row(item), body: { versionId: item.versionId, encFirstLine: item.encMeta } },
    renameItem: { ...row(item), body: { encTitle: item.encMeta } },
    deleteItem: row(item),
    savePerson: change(person, { fields: { ...person, email: 'someone@example.com' }, reseals: [] }),
    stageReseals: {
      ...row(item),
      body: { reseals: [{ packageId: active.id, revision: active.revision, sealing }] },
    },
    deletePerson: row(person),
    savePackage: change(draft, { fields: { ...draft, keyCards: true } }),
    activatePackage: change(draft, { sealing }),
    resealPackage: change(active, { sealing }),
    pausePackage: change(active),
    resumePackage: change(active),
    approvePackage: change(active),
    withdrawApproval: change(active),
    sendPackageToday: change(active),
    previewPackage: change(draft, { sealing }),
    deletePackage: row(active),
    listDeliveries: { query: { recipientId: person.id } },
    listSentItems: row(delivery ?? item),
    listLinkHolders: { query: { itemId: item.id } },
    listSnapshots: { query: { deliveryId: (delivery ?? item).id } },
    resendDelivery: {
      ...row(delivery ?? item),
      body: { sealing: { ...sealing.recipients[0], courierKeyId: active.courierKeyId, keyCards: false } },
    },
    revokeDelivery: row(delivery ?? item),
    cancelDeathReports: {},
    reviewDeathReports: { body: { reportIds: [], revoke: true } },
    listNotices: { query: { after: '0' } },
    getLink: guessed,
    requestLinkCode: guessed,
    enterLinkCode: { ...link, ...wrongCode },
    getLinkContents: link,
    markLinkOpened: link,
    getLinkBlob: { params: { ...link.params, itemId: item.id } },
    getLinkThumbnail: { params: { ...link.params, itemId: item.id } },
    renewLink: guessed,
    getVerifierLink: guessed,
    requestVerifierCode: guessed,
    enterVerifierCode: { ...verifier, ...wrongCode },
    getVerifierStatus: verifier,
    answerAsVerifier: { ...verifier, body: { answer: 'died', typed: 'I confirm' } },
    requestVerifierLinks: { body: { email: 'someone@example.com' } },
    getTrustedPage: verifier,
    answerAsTrusted: { ...verifier, body: { answer: 'declined', roles: ['verifier'] } },
    removeDeputy: { params: { id: ward.id, deputyId } },
    resealDeputy: { params: { id: deputyId }, body: { courierKeyId: active.courierKeyId, envelope: sealed } },
    stopAddressChange: { params: { id: changeId } },
    getDeputyPage: verifier,
    askForAddressChange: {
      ...verifier,
      body: { deputyId, subjectId: ward.id, epoch: 0, counter: 1, address, forAnother: false, proof: 'AA' },
    },
    stopChangeAsDeputy: { params: { ...verifier.params, changeId } },
    acceptDeputyOffer: { ...verifier, body: { changeId } },
    resendAsDeputy: { ...verifier, body: { deliveryId: (delivery ?? item).id } },
    listAskedEvents: verifier,
    answerEvent: { ...verifier, body: { packageId: active.id, nodeId: 'event', hasHappened: true } },
    mailEventLink: verifier,
    getHoldLink: guessed,
    stopByHoldLink: guessed,
    stopEvent: { body: { packageId: active.id, nodeId: 'event' } },
    setCheckIns: { body: { months: 6 } },
    getCheckInLink: guessed,
    answerCheckIn: guessed,
    getLookIn: verifier,
    sayAlive: verifier,
    getAliveLink: guessed,
    cancelByAliveLink: guessed,
    revokeByAliveLink: guessed,
    renewAliveLink: guessed,
    getStopLink: guessed,
    setMailStopped: { ...guessed, body: { stopped: true } },
    listHistory: {},
    noteVaultCopy: { body: madeCopy },
    noteSealedCopy: { ...row(person), body: madeCopy },
    saveMove: { body: { id: randomUUID(), stage: 'arriving', encRecord: sealed } },
    bringPackage: { ...row(draft), body: { fields: draft, progress: draft } },
    bringHistory: { ...row(active), body: { sends: [], deliveries: [] } },
    // Last, because they end the session that calls them.
    deleteAccount: {},
    logout: {},
  };
}

/** Sends a request as it is, past the client's checks. A string body goes as JSON text. */
export async function sendRaw(
  baseUrl: string,
  route: Route,
  { params, query, body }: SampleRequest,
  token?: string,
) {
  const headers = new Headers(token ? { Authorization: `Bearer ${token}` } : {});
  const isBytes = body instanceof Uint8Array;
  if (body !== undefined)
    headers.set('Content-Type', isBytes ? 'application/octet-stream' : 'application/json');
  const response = await fetch(`${baseUrl}${pathOf(route, params)}?${new URLSearchParams(query)}`, {
    method: route.method,
    headers,
    body: isBytes ? new Uint8Array(body) : typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

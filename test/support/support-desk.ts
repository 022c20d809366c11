export function sendInquiry(server, fan, fields = {}) {
  return server.sendRequest('POST', '/inquiries', {
    caller: fan,
    body: { body: 'Where are my points?', imageUrls: [], ...fields },
  });
}

export async function replyToInquiry(server, inquiryId, reply = 'They are in your gauge.') {
  return server.sendRequest('PUT', `/admin/inquiries/${inquiryId}/reply`, {
    caller: await server.createOperator(),
    body: { reply },
  });
}

export function createNotice(server, operator, fields = {}) {
  return server.sendRequest('POST', '/admin/notices', {
    caller: operator,
    body: { title: 'Maintenance', body: 'Tonight at 03:00.', ...fields },
  });
}

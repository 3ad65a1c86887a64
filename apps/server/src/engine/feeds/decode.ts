function decodeAs(label: string | undefined, bytes: Uint8Array): string | undefined {
  try {
    return label && new TextDecoder(label, { fatal: true }).decode(bytes);
  } catch {
    // The label is unknown, or the bytes are not what it says.
    return undefined;
  }
}

function utf16Of([first, second]: Uint8Array): string | undefined {
  if ((first === 0xff && second === 0xfe) || (first === 0x3c && second === 0)) return 'utf-16le';
  if ((first === 0xfe && second === 0xff) || (first === 0 && second === 0x3c)) return 'utf-16be';
  return undefined;
}

/** UTF-8 with a stray byte, such as a character cut in half, still has more whole characters than broken ones. */
function decodeUnlabelled(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  const broken = text.match(/\ufffd/g)?.length ?? 0;
  const whole = (text.match(/\P{ASCII}/gu)?.length ?? 0) - broken;
  return whole >= broken ? text : new TextDecoder('windows-1252').decode(bytes);
}

/** Labels are often wrong, while other encodings are hardly ever valid UTF-8. So the bytes are asked first. */
export function decodeFeed(bytes: Uint8Array, contentType: string): string {
  const prolog = Buffer.from(bytes.subarray(0, 200)).toString('latin1');
  return (
    decodeAs(utf16Of(bytes) ?? 'utf-8', bytes) ??
    decodeAs(/<\?xml[^>]*encoding=["']([\w-]+)/i.exec(prolog)?.[1], bytes) ??
    decodeAs(/charset=["']?([\w-]+)/i.exec(contentType)?.[1], bytes) ??
    decodeUnlabelled(bytes)
  );
}

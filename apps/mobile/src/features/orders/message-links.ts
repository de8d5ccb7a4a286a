import { Platform } from 'react-native';

export function smsLink(phone: string, text: string): string {
  return `sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
}

export function whatsAppLink(phone: string, text: string): string {
  return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(text)}`;
}

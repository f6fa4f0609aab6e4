/** The words of receipt labels. Case, spaces, punctuation and accents are ignored. */
import type { Vocabulary } from './labelKind';

const ENGLISH: Vocabulary = {
  subtotal: `subtotal, sub ttl, sub tot, sub tl, subt, sbtl, item total, items total, net sales,
    gross, amount, amt, items, merchandise, mdse st, sale, purchase, balance, bal, after discount`,
  total: `total, totl, tot, ttl, grand total, grd total, net, nett, due, amount due, amt due,
    balance due, bal due, to pay, pay amount, payable, net amount, bill amount, total rounded, rounded total`,
  taxBase: `vatable, taxable, txbl, before vat, before tax, pre tax, net ttl, non vat, tax free,
    excl, exclude, excluding, exclusive, ex tax, ex vat, zero rated, exempt`,
  tax: `tax, taxes, txtl, sales tax, vat, gst, hst, pst, qst, sst, cgst, sgst, service tax, total tax,
    tax total, total gst, total vat, tax amount, vat amount, gst amount, gst payable, tax due`,
  serviceCharge: `service, service charge, serv charge, serv chg, svc, svc chg, svr chrg, srv, serv,
    s charge, gratuity, grat, autograt, tip, tips, surcharge, delivery fee, delivery charge, delivery,
    shipping, platform fee, small order fee, order fee, handling fee, convenience fee, card fee,
    fee, mandate, mandates`,
  discount: `discount, disc, dis, dsc, voucher, coupon, promo, promotion, offer, off, comp, void,
    rebate, less, markdown, redeemed, total discount, discount total, discount amount`,
  rounding: `rounding, round, rounded, round off, rnd, rndg, adj, adjustment, rounding amount`,
  payment: `cash, tender, tendered, tend, paid, payment, pay, received, card, credit, debit, visa, master,
    mastercard, amex, american express, discover, maestro, eftpos, contactless, gift card, qr, qr code,
    promptpay, wallet, truemoney, transfer, edc, total paid, amount paid, total tendered, amount tendered`,
  change: `change, change due, chng, cash back, change amount`,
  breakdown: `food, beverage, beverages, bev, drink, drinks, liquor, alcohol, wine, beer, misc, seat, each,
    regular price, unit price, was, dine in, eat in, take out, take away, carry out, to go, drive thru`,
  note: `table, tbl, guest, guests, pax, cover, covers, check, chk, order, ticket, receipt, invoice, bill,
    number, ref, tel, phone, fax, cashier, server, station, terminal, pos, store, queue, date, time,
    auth, approval, points, point, saved, saving, savings, total savings, 
    count, item count, sold, tax id, tax invoice, gst id, gst reg, vat no`,
  tipGuide: `suggested, suggestions, tip guide, gratuity guide, tip total, quick guide, gratuity examples`,
  heading: `qty, quantity, description, desc, price, u price, item, product, name`,
  // Words that name items, although they equal or resemble a term.
  name: `shopping, dipping, whipping, chang, grass, summer, creme, beer, wine, drink, misc,
    taxable`,
  filler: `no, id, to, incl, inc, include, includes, included, including, inclusive, with, after, of, and, you, your, the,
    sales, state, county, city, local, govt, auto, automatic, added, charge, chg, chrg, member,
    applied, current, final, baht, thb, usd, eur, euro, gbp, hkd, myr, idr, rm, rp, sr, zr, x, pc, pcs, ea,
    kg, lb, unit`,
};

const THAI: Vocabulary = {
  subtotal: `ยอดรวม, รวม, รวมเงิน, รวมเป็นเงิน, ราคารวม, รวมราคา, รวมย่อย, มูลค่ารวม, ค่าอาหาร, รวมค่าอาหาร,
    รวมค่าสินค้า, จำนวนเงิน, ยอดเงิน, หลังหักส่วนลด`,
  total: `ยอดรวม, รวม, สุทธิ, ยอดสุทธิ, รวมสุทธิ, ยอดรวมสุทธิ, ทั้งสิ้น, รวมทั้งสิ้น, ทั้งหมด, รวมทั้งหมด,
    ยอดชำระ, ยอดที่ต้องชำระ, ต้องชำระ`,
  taxBase: `ก่อนภาษี, ยอดก่อนภาษี, ก่อนภาษีมูลค่าเพิ่ม, ก่อน vat, ไม่รวมภาษี, ไม่รวมภาษีมูลค่าเพิ่ม, มูลค่าสินค้า,
    ฐานภาษี, ยกเว้นภาษี, สินค้าที่เสียภาษี`,
  tax: `ภาษี, ภาษีมูลค่าเพิ่ม`,
  serviceCharge: `ค่าบริการ, เซอร์วิสชาร์จ, ค่าส่ง, ค่าจัดส่ง, ค่าขนส่ง, ค่าธรรมเนียม, ทิป`,
  discount: `ส่วนลด, รวมส่วนลด, ส่วนลดรวม, ส่วนลดทั้งหมด, ลด, ลดราคา, โปรโมชั่น, คูปอง, โค้ด`,
  rounding: `ปัดเศษ, ปัดเศษสตางค์`,
  payment: `เงินสด, โอนเงิน, เงินโอน, โอน, รับเงิน, รับมา, ชำระโดย, ชำระด้วย, ชำระเงิน, รับชำระ, บัตรเครดิต,
    บัตรเดบิต, พร้อมเพย์, วอลเล็ท, คิวอาร์, สแกนจ่าย, คนละครึ่ง`,
  change: `เงินทอน, ทอน`,
  breakdown: `อาหาร, เครื่องดื่ม, ราคาปกติ, หน่วยละ, ทานที่ร้าน, กลับบ้าน`,
  note: `โต๊ะ, คิว, เลขที่, หมายเลข, รหัส, โทร, วันที่, เวลา, สาขา, พนักงาน, ลูกค้า, ใบเสร็จ, ใบกำกับภาษี,
    เลขประจำตัวผู้เสียภาษี, คะแนน, แต้ม, สะสม, คงเหลือ, สิทธิ์แลกซื้อ, ประหยัด`,
  heading: `รายการ, จำนวน, ราคา, สินค้า`,
  filler: `ยอด, บาท, ชิ้น, กก, มูลค่า, สมาชิก, ท้ายบิล, แล้ว`,
};

const INDONESIAN_AND_MALAY: Vocabulary = {
  subtotal: `jumlah, jml, sub jumlah, harga jual`,
  total: `jumlah, jumlah besar, total bayar, total belanja, tagihan, netto`,
  taxBase: `dpp, sebelum pajak`,
  tax: `pajak, pjk, ppn, pbi, cukai`,
  serviceCharge: `servis, layanan, perkhidmatan, ongkir`,
  discount: `diskon, diskaun, potongan`,
  rounding: `pembulatan, pelarasan, penggenapan`,
  payment: `tunai, bayar, dibayar, pembayaran, kartu, kredit, debet`,
  change: `kembali, kembalian, baki`,
  note: `meja, kasir, hemat`,
  heading: `harga, barang`,
  filler: `resto, restoran, biaya, caj`,
};

/** German, Dutch, French, Spanish, Italian, Portuguese, Polish, Czech and Scandinavian. */
const EUROPEAN: Vocabulary = {
  subtotal: `zwischensumme, subtotaal, sous total, subtotale`,
  total: `summe, gesamt, gesamtbetrag, endbetrag, rechnungsbetrag, betrag, zu zahlen, brutto, totaal,
    te betalen, ttc, à payer, montant, totale, importe, importo, a pagar, suma, razem, do zapłaty, celkem,
    totalt, att betala, ukupno`,
  taxBase: `nettoumsatz, nettobetrag, umsatz, total ht, hors taxe, base, base imponible, imponibile,
    sprzedaż, opodatkowana`,
  tax: `mwst, ust, steuer, mehrwertsteuer, btw, tva, tps, tvq, iva, ptu, dph, mva, pdv`,
  serviceCharge: `trinkgeld, fooi, pourboire, propina, servicio, servizio`,
  discount: `rabatt, nachlass, gutschein, korting, remise, réduction, rabais, descuento, sconto, desconto, rabat, sleva`,
  rounding: `rundung, afronding, arrondi, redondeo, arrotondamento`,
  payment: `bar, bargeld, barzahlung, gegeben, karte, kartenzahlung, girocard, contant, pin, pinnen,
    betaald, espèces, carte, carte bancaire, efectivo, tarjeta, entregado, contanti, pagamento, pagato, gotówka`,
  change: `rückgeld, zurück, wisselgeld, terug, rendu, monnaie, cambio, troco, reszta`,
  breakdown: `speisen, getränke`,
  note: `tisch, tafel, mesa, tavolo, rechnung, rekening, beleg, bon, nr, datum, kasse, caisse`,
  heading: `menge, artikel, preis, aantal, omschrijving, prijs, qté, prix, désignation, precio`,
  filler: `inkl, enthalten, davon, dont, di cui, incluido, complessivo, stk`,
};

const VIETNAMESE: Vocabulary = {
  subtotal: `tạm tính, thành tiền`,
  total: `tổng cộng, tổng tiền, thanh toán`,
  tax: `thuế`,
  serviceCharge: `phí dịch vụ`,
  discount: `giảm giá`,
  payment: `tiền mặt`,
  change: `tiền thừa`,
};

/** Abbreviations and common misreadings, which mean nothing as part of a longer label. */
export const WHOLE_LABELS: Vocabulary = {
  subtotal: 'st, stl',
  total: 'tl',
  taxBase: 'ta, ht',
  tax: 'tx, iax, tak, tay, vai, gsi, pb, p rest, p resto, moms',
  serviceCharge: 'sc',
  discount: 'dc',
  payment: 'ca, cb, ec',
  change: 'cg',
};

export const VOCABULARIES = [
  ENGLISH,
  THAI,
  INDONESIAN_AND_MALAY,
  EUROPEAN,
  VIETNAMESE,
];

# Verses at which the source of the translation-tr pack is faulty. The reader shows a note under each.
# shifted: text stands under a neighbouring verse's number.
# incomplete: part of the verse is missing.
# missing: the verse is missing, and the next one stands in its position.
- { verses: '2:175', type: incomplete }
- { verses: '7:99-100', type: shifted }
- { verses: '9:38', type: incomplete }
- { verses: '9:114', type: incomplete }
- { verses: '10:55', type: incomplete }
- { verses: '10:93', type: incomplete }
- { verses: '12:80-84', type: shifted }
- { verses: '18:67-70', type: shifted }
- { verses: '20:115', type: missing }
- { verses: '20:116-119', type: shifted }
- { verses: '35:7', type: incomplete }
- { verses: '42:29', type: incomplete }
- { verses: '81:3', type: missing }

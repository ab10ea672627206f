- id: verse-16-128
  kind: verse
  verses: '16:128'
  act:
    type: zikir
    ref: zikir-ve-sukur
    count: 3

- id: verse-41-46
  kind: verse
  verses: '41:46'
  act:
    type: zikir
    ref: amenerresulu
    count: 1

- id: verse-15-85
  kind: verse
  verses: '15:85'
  act:
    type: zikir
    ref: insirah
    count: 1

- id: verse-20-111
  kind: verse
  verses: '20:111'
  act:
    type: zikir
    ref: ayetel-kursi
    count: 1

- id: verse-4-85
  kind: verse
  verses: '4:85'
  act:
    type: zikir
    ref: rabbenagfirli
    count: 3

- id: verse-2-195
  kind: verse
  verses: '2:195'
  act:
    type: read
    ref: '90:12-18'

- id: verse-57-18
  kind: verse
  verses: '57:18'
  act:
    type: read
    ref: '57:18-21'

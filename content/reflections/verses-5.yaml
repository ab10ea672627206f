- id: verse-17-34
  kind: verse
  verses: '17:34'
  act:
    type: read
    ref: '17:31-35'

- id: verse-17-37
  kind: verse
  verses: '17:37'
  act:
    type: zikir
    ref: allahu-ekber
    count: 33

- id: verse-4-86
  kind: verse
  verses: '4:86'
  act:
    type: zikir
    ref: entes-selam
    count: 3

- id: verse-20-112
  kind: verse
  verses: '20:112'
  act:
    type: zikir
    ref: hasbiyallah
    count: 7

- id: verse-33-58
  kind: verse
  verses: '33:58'
  act:
    type: read
    ref: '104:1-9'

- id: verse-4-114
  kind: verse
  verses: '4:114'
  act:
    type: zikir
    ref: kardeslerimiz-icin
    count: 1

- id: verse-6-160
  kind: verse
  verses: '6:160'
  act:
    type: zikir
    ref: bakiyat-i-salihat
    count: 10

- id: verse-11-85
  kind: verse
  verses: '11:85'
  act:
    type: read
    ref: '11:84-88'

- id: verse-4-149
  kind: verse
  verses: '4:149'
  act:
    type: zikir
    ref: rabbigfir-verham
    count: 3

- id: verse-2-42
  kind: verse
  verses: '2:42'
  act:
    type: zikir
    ref: kalp-sebati
    count: 7

- id: verse-4-10
  kind: verse
  verses: '4:10'
  act:
    type: read
    ref: '89:15-20'

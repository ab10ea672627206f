- id: verse-6-38
  kind: verse
  verses: '6:38'
  act:
    type: zikir
    ref: adede-halkihi
    count: 3

- id: verse-42-40
  kind: verse
  verses: '42:40'
  act:
    type: read
    ref: '42:40-43'

- id: verse-10-44
  kind: verse
  verses: '10:44'
  act:
    type: zikir
    ref: yunus-duasi
    count: 33

- id: verse-4-36
  kind: verse
  verses: '4:36'
  act:
    type: zikir
    ref: anne-baba-icin
    count: 7

- id: verse-49-6
  kind: verse
  verses: '49:6'
  act:
    type: read
    ref: '49:6-10'

- id: verse-99-7
  kind: verse
  verses: '99:7'
  act:
    type: read
    ref: '99:1-8'

- id: verse-31-18
  kind: verse
  verses: '31:18'
  act:
    type: read
    ref: '31:17-19'

- id: verse-24-22
  kind: verse
  verses: '24:22'
  act:
    type: zikir
    ref: rabbigfir-verham
    count: 11

- id: verse-2-280
  kind: verse
  verses: '2:280'
  act:
    type: zikir
    ref: helal-rizik
    count: 3

- id: verse-11-113
  kind: verse
  verses: '11:113'
  act:
    type: zikir
    ref: rabbena-la-tuzig
    count: 3

- id: verse-3-159
  kind: verse
  verses: '3:159'
  act:
    type: zikir
    ref: salat-i-ibrahimiyye
    count: 3

text:
  en:
    name: Haemorrhagic septicaemia
    signs: High fever, drooling, a hot swollen throat and snoring breaths appear, mostly in the rainy season.
    vet: Call at the first fever, since death can follow within a day; it is notifiable in many countries.
  es:
    name: Septicemia hemorrágica
    signs: Aparecen fiebre alta, babeo, garganta hinchada y caliente y ronquidos, sobre todo en época de lluvias.
    vet: Llama a la primera fiebre, pues puede morir en un día; es de declaración obligatoria en muchos países.
  fr:
    name: Septicémie hémorragique
    signs: Forte fièvre, bave, gorge chaude et enflée et ronflements surviennent surtout en saison des pluies.
    vet: Appelez dès la première fièvre, la mort pouvant suivre en un jour ; beaucoup de pays imposent sa déclaration.
  de:
    name: Hämorrhagische Septikämie
    signs: Hohes Fieber, Speicheln, eine heiße geschwollene Kehle und Röcheln treten vor allem in der Regenzeit auf.
    vet: Beim ersten Fieber anrufen, da der Tod binnen eines Tages eintreten kann; in vielen Ländern besteht Meldepflicht.
  pt:
    name: Septicemia hemorrágica
    signs: Surgem febre alta, baba, garganta quente e inchada e ronco, sobretudo na época das chuvas.
    vet: Chame à primeira febre, pois a morte pode vir em um dia; a notificação é obrigatória em muitos países.
  it:
    name: Barbone bufalino
    signs: Febbre alta, bava, gola calda e gonfia e respiro russante compaiono soprattutto nella stagione delle piogge.
    vet: Chiama alla prima febbre, perché la morte può arrivare in un giorno; in molti paesi la denuncia è obbligatoria.
  tr:
    name: Barbon
    signs: Çoğunlukla yağışlı mevsimde yüksek ateş, salya, boğazda sıcak şişlik ve hırıltı görülür.
    vet: Bir günde ölüm olabileceğinden ilk ateşte arayın; birçok ülkede ihbarı zorunludur.
  ar:
    name: التسمم الدموي النزفي
    signs: تظهر حمى شديدة وسيلان لعاب وتورم ساخن في الحلق وشخير، وأكثره في موسم الأمطار.
    vet: اتصل مع أول حمى فقد يقع النفوق خلال يوم، والتبليغ عنه واجب في بلدان كثيرة.

text:
  en:
    name: Porcine parvovirus
    signs: Healthy-looking gilts return to heat or farrow small litters with mummified piglets of different sizes.
    vet: Ring within a day of such a litter and keep the dead piglets cool for testing, since notifiable diseases can look alike.
  es:
    name: Parvovirosis porcina
    signs: Primerizas de aspecto sano repiten celo o paren camadas cortas con lechones momificados de distintos tamaños.
    vet: Llama en un día y guarda en frío los lechones muertos para analizarlos, pues hay enfermedades parecidas de declaración obligatoria.
  fr:
    name: Parvovirose porcine
    signs: Des cochettes d’apparence saine reviennent en chaleur ou font de petites portées avec des fœtus momifiés de tailles diverses.
    vet: Appelez sous un jour et gardez les porcelets morts au frais pour analyse, car des maladies à déclarer y ressemblent.
  de:
    name: Parvovirose des Schweins
    signs: Gesund wirkende Jungsauen rauschen um oder bringen kleine Würfe mit verschieden großen Mumien.
    vet: Binnen eines Tages anrufen und tote Ferkel zur Untersuchung kühlen, da anzeigepflichtige Seuchen ähnlich aussehen.
  pt:
    name: Parvovirose suína
    signs: Marrãs de aspecto sadio repetem o cio ou parem leitegadas pequenas com fetos mumificados de vários tamanhos.
    vet: Ligue em até um dia e guarde refrigerados os leitões mortos para exame, pois há doenças notificáveis parecidas.
  it:
    name: Parvovirosi suina
    signs: Scrofette in apparenza sane tornano in calore o fanno nidiate scarse con feti mummificati di varie taglie.
    vet: Chiama entro un giorno e tieni al fresco i suinetti morti per le analisi, perché malattie da denunciare le somigliano.
  tr:
    name: Domuz parvovirüsü
    signs: Sağlıklı görünen genç dişiler döl tutmaz ya da farklı boylarda mumyalaşmış yavrularla az sayıda doğurur.
    vet: Bir gün içinde arayın ve ölü yavruları tahlil için serinde saklayın; ihbarlı hastalıklar buna benzeyebilir.
  ar:
    name: فيروس البارفو الخنزيري
    signs: تعود إناث فتية سليمة المظهر إلى الشياع أو تلد بطونًا قليلة فيها أجنة محنطة متفاوتة الحجم.
    vet: اتصل خلال يوم واحفظ الصغار النافقة مبردة للفحص، فقد تشبهه أمراض واجبة التبليغ.

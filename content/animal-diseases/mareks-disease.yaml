text:
  en:
    name: Marek’s disease
    signs: Young chickens waste and become paralysed, typically one leg forward and one back, sometimes with a grey iris.
    vet: Have a paralysed bird seen within a day, because there is no cure and Newcastle disease must be ruled out.
  es:
    name: Enfermedad de Marek
    signs: Los pollos jóvenes adelgazan y se paralizan, con una pata adelante y otra atrás, a veces con el iris gris.
    vet: Haz ver al ave paralizada en un día, porque no tiene cura y hay que descartar Newcastle.
  fr:
    name: Maladie de Marek
    signs: Les jeunes poules maigrissent et se paralysent en grand écart, parfois avec l’iris gris.
    vet: Montrez l’oiseau paralysé sous un jour, car il n’existe pas de traitement et il faut écarter Newcastle.
  de:
    name: Mareksche Krankheit
    signs: Junghühner magern ab und werden lahm, typisch mit einem Bein nach vorn und einem nach hinten, manchmal mit grauer Iris.
    vet: Ein gelähmtes Huhn binnen eines Tages vorstellen, denn es gibt keine Heilung und Newcastle ist auszuschließen.
  pt:
    name: Doença de Marek
    signs: Frangos jovens definham e ficam paralisados, com uma perna para a frente e outra para trás, às vezes com íris cinza.
    vet: Leve a ave paralisada ao veterinário em até um dia, porque não há cura e é preciso descartar Newcastle.
  it:
    name: Malattia di Marek
    signs: I polli giovani deperiscono e si paralizzano con una zampa avanti e una indietro, talora con iride grigia.
    vet: Fai visitare l’animale paralizzato entro un giorno, perché non c’è cura e va esclusa la Newcastle.
  tr:
    name: Marek hastalığı
    signs: Piliçler zayıflar ve bir bacak önde, biri arkada felç olur; bazen göz grileşir.
    vet: Felçli tavuğu bir gün içinde veterinere gösterin; tedavisi yoktur ve yalancı veba dışlanmalıdır.
  ar:
    name: مرض ماريك
    signs: يهزل الدجاج الفتي ويُشلّ بساق إلى الأمام وأخرى إلى الخلف، وقد تصير القزحية رمادية.
    vet: اعرض الطائر المشلول خلال يوم، إذ لا علاج له ويجب استبعاد نيوكاسل.

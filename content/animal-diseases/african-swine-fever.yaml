text:
  en:
    name: African swine fever
    signs: Pigs huddle with high fever, red or purple ears and belly, and die within days.
    vet: Notify the authorities immediately of fever with sudden deaths and move nothing off the farm; it is harmless to people.
  es:
    name: Peste porcina africana
    signs: Los cerdos se amontonan con fiebre alta, orejas y vientre amoratados, y mueren en días.
    vet: Notifica de inmediato la fiebre con muertes súbitas y no saques nada de la granja; es inofensiva para las personas.
  fr:
    name: Peste porcine africaine
    signs: Les porcs s’entassent, très fiévreux, oreilles et ventre violacés, et meurent en quelques jours.
    vet: Déclarez immédiatement fièvre et morts subites et ne sortez rien de la ferme ; elle est sans danger pour l’homme.
  de:
    name: Afrikanische Schweinepest
    signs: Schweine drängen sich hoch fiebernd zusammen, Ohren und Bauch werden blaurot, und sie verenden binnen Tagen.
    vet: Fieber mit plötzlichen Todesfällen sofort dem Veterinäramt anzeigen und nichts vom Hof bringen; für Menschen ist sie ungefährlich.
  pt:
    name: Peste suína africana
    signs: Os porcos se amontoam com febre alta, orelhas e barriga arroxeadas, e morrem em dias.
    vet: Notifique imediatamente febre com mortes súbitas e não tire nada da granja; ela é inofensiva para pessoas.
  it:
    name: Peste suina africana
    signs: I maiali si ammassano con febbre alta, orecchie e ventre violacei, e muoiono in pochi giorni.
    vet: Denuncia immediatamente febbre e morti improvvise e non fare uscire nulla dall’azienda; è innocua per l’uomo.
  tr:
    name: Afrika domuz vebası
    signs: Domuzlar yüksek ateşle birbirine sokulur, kulak ve karınları morarır, birkaç günde ölürler.
    vet: Ateş ve ani ölümleri derhal yetkililere bildirin, çiftlikten hiçbir şey çıkarmayın; insana zararsızdır.
  ar:
    name: حمى الخنازير الأفريقية
    signs: تتكدس الخنازير بحمى شديدة وتزرقّ آذانها وبطونها وتنفق خلال أيام.
    vet: أبلغ السلطات فورًا عن الحمى مع النفوق المفاجئ ولا تُخرج شيئًا من المزرعة، وهي لا تضر الإنسان.

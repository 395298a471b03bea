kind: pest
text:
  en:
    name: Fruit flies
    signs: Ripening fruit shows pinprick stings, softens and falls, with small white maggots in the flesh.
    remedy: Pick promptly and seal all fallen fruit in bags instead of composting it. Hang baited traps before the fruit colours, and protect it with bags, fine net or a kaolin coating.
  es:
    name: Moscas de la fruta
    signs: La fruta que madura muestra picaduras, se ablanda y cae, con pequeñas larvas blancas en la pulpa.
    remedy: Cosecha a tiempo y encierra en bolsas la fruta caída en vez de compostarla. Cuelga mosqueros antes del envero y protege con bolsas, malla fina o caolín.
  fr:
    name: Mouches des fruits
    signs: Les fruits mûrissants portent des piqûres, ramollissent et tombent, de petits asticots blancs dans la chair.
    remedy: Cueillez sans tarder et enfermez les fruits tombés en sacs au lieu de les composter. Posez des pièges appâtés avant la véraison et protégez par sachets, filet fin ou kaolin.
  de:
    name: Fruchtfliegen
    signs: Reifende Früchte zeigen feine Einstiche, werden weich und fallen ab, im Fleisch sitzen kleine weiße Maden.
    remedy: Zügig ernten und Fallobst in Beutel verschließen, statt es zu kompostieren. Vor dem Farbumschlag Köderfallen aufhängen und mit Tüten, feinem Netz oder Kaolin schützen.
  pt:
    name: Moscas-das-frutas
    signs: Os frutos em maturação mostram picadas, amolecem e caem, com pequenas larvas brancas na polpa.
    remedy: Colha sem demora e feche os frutos caídos em sacos, em vez de compostá-los. Pendure armadilhas com isca antes da mudança de cor e proteja com saquinhos, tela fina ou caulim.
  it:
    name: Mosche della frutta
    signs: I frutti in maturazione mostrano punture, rammolliscono e cadono, con piccole larve bianche nella polpa.
    remedy: Raccogliere per tempo e chiudere in sacchi i frutti caduti invece di compostarli. Appendere trappole con esca prima dell'invaiatura e proteggere con sacchetti, rete fine o caolino.
  tr:
    name: Meyve sinekleri
    signs: Olgunlaşan meyvede iğne ucu gibi vuruklar görülür; meyve yumuşayıp düşer, etinde küçük beyaz kurtlar olur.
    remedy: Hasadı geciktirmeyin, dökülenleri komposta atmadan torbaya kapatın. Renk dönmeden cezbedici tuzak asın; torba, ince tül ya da kaolinle koruyun.
  ar:
    name: ذباب الفاكهة
    signs: وخزات دقيقة على الثمار الآخذة في النضج، ثم تلين وتسقط وفي لبها يرقات بيضاء صغيرة.
    remedy: اقطف دون تأخير، واحبس الثمار الساقطة في أكياس بدل وضعها في الكمبوست. علّق مصائد بطعم قبل تلوّن الثمار، واحمها بأكياس أو شبك دقيق أو الكاولين.
